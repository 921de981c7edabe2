from typing import Annotated

from fastapi import Depends, Header

from swath.models import Language


async def get_browser_language(accept_language: Annotated[str, Header()] = "") -> Language:
    return "es" if accept_language.lower().startswith("es") else "en"


BrowserLanguage = Annotated[Language, Depends(get_browser_language)]
