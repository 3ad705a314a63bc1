from sundue.auth.email_codes import CODE_LIFETIME_MINUTES
from sundue.auth.models import EmailCodePurpose
from sundue.integrations.mailer import Email

ACTIONS_BY_PURPOSE = {
    EmailCodePurpose.SIGN_UP: "create your account",
    EmailCodePurpose.PASSWORD_RESET: "choose a new password",
}


def build_code_email(*, recipient: str, purpose: EmailCodePurpose, digits: str) -> Email:
    paragraphs = [
        f"Enter this code in Sundue to {ACTIONS_BY_PURPOSE[purpose]}:",
        digits,
        f"It works once, for {CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.",
        "If you didn't ask for it, you can ignore this email. Nothing will change.",
    ]
    return Email(recipient, subject=f"{digits} is your Sundue code", body="\n\n".join(paragraphs))
