"""The hosted sign-in page. Each step renders its errors, so failed attempts are committed."""

from fastapi import APIRouter, Response

from hushblock.dependencies import Now
from hushblock.errors import ApiError, InvalidFieldsError
from hushblock.sign_in import accounts, codes
from hushblock.sign_in.errors import VerificationExpiredError
from hushblock.sign_in.flow import Flow, SignInFlow
from hushblock.sign_in.forms import (
    CodeFields,
    EmailFields,
    NewAccountFields,
    NewPasswordFields,
    PasswordFields,
    SignInForm,
    SubmittedForm,
)
from hushblock.sign_in.pages import SIGN_IN_PATH

router = APIRouter(prefix=SIGN_IN_PATH, include_in_schema=False)


@router.get("")
# A browser that restores a tab requests a later step's address with GET.
@router.get("/{step}")
async def show_email_step(flow: Flow) -> Response:
    return flow.render_step("email", SignInForm())


@router.post("/use-code")
async def switch_to_email_step(flow: Flow, form: SubmittedForm) -> Response:
    return flow.render_step("email", form)


@router.post("/use-password")
async def switch_to_password_step(flow: Flow, form: SubmittedForm) -> Response:
    return flow.render_step("password", form)


@router.post("/send-code")
async def request_code(flow: Flow, form: SubmittedForm) -> Response:
    return await start_code_step(flow, form, current_page="email")


@router.post("/resend-code")
async def request_new_code(flow: Flow, form: SubmittedForm) -> Response:
    return await start_code_step(flow, form, current_page="code", notice="We've sent a new code.")


@router.post("/reset-password")
async def request_password_reset(flow: Flow, form: SubmittedForm) -> Response:
    form.is_password_reset = True
    return await start_code_step(flow, form, current_page="password")


@router.post("/code")
async def submit_code(flow: Flow, form: SubmittedForm, now: Now) -> Response:
    try:
        fields = form.validate_fields(CodeFields)
        await flow.enforce_ip_address_limit()
        await codes.redeem_code(flow.db_session, flow.context, fields.email, fields.code)
    except ApiError as error:
        return flow.render_step("code", form, error)
    account = await accounts.find_account(flow.db_session, fields.email)
    if account and not form.is_password_reset:
        return flow.complete_sign_in(account)
    form.verification_token = accounts.issue_verification_token(flow.db_session, fields.email, now)
    return flow.render_step("new_password" if account else "new_account", form)


@router.post("/password")
async def submit_password(flow: Flow, form: SubmittedForm) -> Response:
    try:
        fields = form.validate_fields(PasswordFields)
        await flow.enforce_ip_address_limit()
        account = await accounts.authenticate_with_password(flow.db_session, flow.context, fields)
    except ApiError as error:
        return flow.render_step("password", form, error)
    return flow.complete_sign_in(account)


@router.post("/account")
async def submit_new_account(flow: Flow, form: SubmittedForm, now: Now) -> Response:
    token = form.verification_token
    try:
        fields = form.validate_fields(NewAccountFields)
        account = await accounts.create_account(flow.db_session, token, fields, now)
    except InvalidFieldsError as error:
        return flow.render_step("new_account", form, error)
    except VerificationExpiredError as error:
        return flow.render_step("email", form, error)
    return flow.complete_sign_in(account)


@router.post("/new-password")
async def submit_new_password(flow: Flow, form: SubmittedForm, now: Now) -> Response:
    token = form.verification_token
    try:
        fields = form.validate_fields(NewPasswordFields)
        account = await accounts.reset_password(flow.db_session, token, fields.password, now)
    except InvalidFieldsError as error:
        return flow.render_step("new_password", form, error)
    except VerificationExpiredError as error:
        return flow.render_step("email", form, error)
    return flow.complete_sign_in(account)


async def start_code_step(
    flow: SignInFlow, form: SignInForm, *, current_page: str, notice: str = ""
) -> Response:
    try:
        form.email = form.validate_fields(EmailFields).email
        await flow.enforce_ip_address_limit()
        await codes.send_code(flow.db_session, flow.context, form.email)
    except ApiError as error:
        return flow.render_step(current_page, form, error)
    return flow.render_step("code", form, notice=notice)
