from datetime import datetime
from uuid import UUID

from swath.schemas import ItemList, Schema


class ProofLink(Schema):
    id: UUID
    created_at: datetime
    expires_at: datetime


class CreatedProofLink(ProofLink):
    """Only this response has the `url`, because the server keeps just the hash of its token."""

    url: str


class ProofLinkList(ItemList[ProofLink]):
    pass
