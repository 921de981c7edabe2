from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from swath.models.base import Base, get_current_time

DEFAULT_RADIUS_M = 150


class Yard(Base):
    __tablename__ = "yards"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    name: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    is_pin_confirmed: Mapped[bool] = mapped_column(default=False)
    radius_m: Mapped[int] = mapped_column(default=DEFAULT_RADIUS_M)
    client_name: Mapped[str | None]
    gate_code: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    archived: Mapped[bool] = mapped_column(default=False)
    last_mowed_at: Mapped[datetime | None]
    # Incremented by every update, so the sum over an organization versions its yard list.
    revision: Mapped[int] = mapped_column(BigInteger, default=1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    schedule: Mapped["YardSchedule | None"] = relationship(lazy="raise", cascade="all, delete-orphan")


class YardSchedule(Base):
    __tablename__ = "yard_schedules"

    yard_id: Mapped[UUID] = mapped_column(ForeignKey("yards.id"), primary_key=True)
    mower_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    weekday: Mapped[int]  # 0 is Sunday.
    interval_weeks: Mapped[int]
    first_date: Mapped[date]
    is_paused: Mapped[bool] = mapped_column(default=False)
    sequence: Mapped[int | None]


class AddressPoint(Base):
    """A geocoded street address from OpenAddresses, shared by all organizations."""

    __tablename__ = "address_points"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    source: Mapped[str] = mapped_column(index=True)
    # `street` includes the house number. It and `city` are normalized; an unknown locality is "".
    street: Mapped[str] = mapped_column(index=True)
    city: Mapped[str]
    postal_code: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
