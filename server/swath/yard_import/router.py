from fastapi import APIRouter

router = APIRouter(tags=["yard_import"])
