import re
from typing import Annotated, TypeVar

from fastapi import Form
from pydantic import AfterValidator, BaseModel, BeforeValidator, Field, ValidationError

from hushblock.errors import InvalidFieldsError
from hushblock.fields import Email, Name
from hushblock.validation_messages import format_validation_message

CODE_LENGTH = 6
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256

FieldsT = TypeVar("FieldsT", bound=BaseModel)


def normalise_code(value: str) -> str:
    code = re.sub(r"[^0-9]", "", value)
    if len(code) != CODE_LENGTH:
        raise ValueError(f"Enter the {CODE_LENGTH} digits from the email.")
    return code


NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]


class EmailFields(BaseModel):
    email: Email


class CodeFields(EmailFields):
    code: Annotated[str, AfterValidator(normalise_code)]


class PasswordFields(EmailFields):
    password: Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]


class NewAccountFields(BaseModel):
    display_name: Name
    password: Annotated[NewPassword | None, BeforeValidator(lambda value: value or None)]


class NewPasswordFields(BaseModel):
    password: NewPassword


class SignInForm(BaseModel):
    """The values of any step as they were typed, so that a refused form keeps them."""

    email: str = ""
    code: str = ""
    password: str = ""
    display_name: str = ""
    verification_token: str = ""
    is_password_reset: bool = False

    def validate_fields(self, fields_type: type[FieldsT]) -> FieldsT:
        try:
            return fields_type.model_validate(self.model_dump())
        except ValidationError as error:
            messages = {
                str(details["loc"][0]): format_validation_message(details)
                for details in error.errors()
            }
            raise InvalidFieldsError(messages) from error


SubmittedForm = Annotated[SignInForm, Form()]
