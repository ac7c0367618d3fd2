import asyncio
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash

password_hasher = PasswordHash.recommended()
# One argon2 hash takes 64 MiB, so the number of threads bounds a worker's memory.
hashing_executor = ThreadPoolExecutor(max_workers=4)


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(hashing_executor.submit(password_hasher.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Do the same work, so that the response time does not reveal whether an account exists.
        await hash_password(password)
        return False
    return await asyncio.wrap_future(
        hashing_executor.submit(password_hasher.verify, password, password_hash)
    )
