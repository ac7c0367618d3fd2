from fastapi import APIRouter

router = APIRouter(tags=["lock_sessions"])
