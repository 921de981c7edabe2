from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from swath.auth.passwords import MAX_PASSWORD_BYTES
from swath.mail.addresses import normalize_email
from swath.models import Language, Role, UserStatus
from swath.schemas import Name, RequestBody, Schema, Text

MIN_PASSWORD_LENGTH = 8
TIME_ZONES = available_timezones() - {"Factory", "localtime"}


def validate_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("timeZone must be an IANA name such as America/Chicago")
    return time_zone


Email = Annotated[Text, Field(max_length=254), AfterValidator(normalize_email)]
Password = Annotated[str, Field(min_length=1), AfterValidator(validate_password_size)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH), AfterValidator(validate_password_size)]
TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
Token = Annotated[Text, Field(min_length=1, max_length=256)]


class Organization(Schema):
    id: UUID
    name: str
    time_zone: str
    created_at: datetime


class User(Schema):
    id: UUID
    org_id: UUID
    email: str
    display_name: str
    role: Role
    status: UserStatus
    language: Language
    created_at: datetime


class Account(Schema):
    user: User
    organization: Organization


class AuthSession(Account):
    access_token: str
    refresh_token: str


class AccessToken(Schema):
    access_token: str


class SignUpRequest(RequestBody):
    organization_name: Name
    display_name: Name
    email: Email
    password: NewPassword
    time_zone: TimeZone
    language: Language = "en"


class LoginRequest(Schema):
    email: Email
    password: Password


class RefreshTokenRequest(Schema):
    refresh_token: Token


class PushTokenRequest(Schema):
    push_token: Annotated[Text, Field(min_length=1, max_length=512)]


class UserUpdate(Schema):
    display_name: Name | None = None
    language: Language | None = None


class ChangePasswordRequest(Schema):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(Schema):
    email: Email


class ResetPasswordRequest(Schema):
    token: Token
    password: NewPassword


class InviteRequest(RequestBody):
    email: Email
    language: Language = "en"


class Invite(Schema):
    id: UUID
    email: str
    language: Language
    expires_at: datetime
    invite_url: str


class InviteTokenRequest(Schema):
    token: Token


class InviteDetails(Schema):
    email: str
    organization_name: str


class AcceptInviteRequest(Schema):
    token: Token
    display_name: Name
    password: NewPassword
