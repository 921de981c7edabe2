"""E-mail addresses, as stored and as sent."""

from email_validator import ValidatedEmail, validate_email


def parse_email(email: str) -> ValidatedEmail:
    # test_environment only admits the reserved domain .test, which a server with a mail catcher uses.
    return validate_email(email, check_deliverability=False, test_environment=True)


def normalize_email(email: str) -> str:
    """Return `email` in lower case, or raise ValueError if it is malformed."""
    return parse_email(email).normalized.lower()


def encode_recipient(email: str) -> str:
    """Return `email` with its domain in Punycode, since many SMTP servers lack SMTPUTF8."""
    return parse_email(email).ascii_email or email
