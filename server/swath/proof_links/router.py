from fastapi import APIRouter

router = APIRouter(tags=["proof_links"])
