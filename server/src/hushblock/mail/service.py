import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from pathlib import Path

import aiosmtplib

from hushblock.settings import Settings
from hushblock.templating import create_template_environment

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10
LOGO_PNG = Path(__file__).with_name("logo.png").read_bytes()
LOGO_CONTENT_ID = "logo@hushblock"

templates = create_template_environment("hushblock.mail")


class MailDeliveryError(Exception):
    """The SMTP server was unreachable or refused the message."""


async def send_mail(
    settings: Settings, recipient: str, subject: str, template_name: str, **variables: object
) -> None:
    message = render_message(template_name, subject=subject, **variables)
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    try:
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value(),
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.error("Sending the %s mail failed", template_name, exc_info=error)
        raise MailDeliveryError from error


def render_message(template_name: str, **variables: object) -> EmailMessage:
    """The logo is attached, so that opening the message makes no request."""
    text = templates.get_template(f"{template_name}.txt.jinja").render(variables)
    html = templates.get_template(f"{template_name}.html.jinja").render(
        variables, logo_content_id=LOGO_CONTENT_ID
    )
    message = EmailMessage()
    message.set_content(text)
    message.add_alternative(html, subtype="html")
    _, html_part = message.iter_parts()
    html_part.add_related(LOGO_PNG, "image", "png", cid=f"<{LOGO_CONTENT_ID}>")
    return message
