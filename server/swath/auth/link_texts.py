"""The English and Spanish texts of the invite and reset mails, and of the pages that they link to."""

from typing import Literal

from swath.models import Language

# Also the first path segment of the link, on the server and in the app.
LinkKind = Literal["invite", "reset"]
Texts = dict[str, str]

SHARED_TEXTS: dict[Language, Texts] = {
    "en": {
        "open_app": "Open Swath",
        "code_heading": "Button not working?",
        "copy_code": "Copy code",
        "code_copied": "Copied",
        "tagline": "Swath · Routes and proof for mowing crews",
    },
    "es": {
        "open_app": "Abrir Swath",
        "code_heading": "¿No funciona el botón?",
        "copy_code": "Copiar código",
        "code_copied": "Copiado",
        "tagline": "Swath · Rutas y comprobantes para cuadrillas",
    },
}

LINK_TEXTS: dict[LinkKind, dict[Language, Texts]] = {
    "invite": {
        "en": {
            "title": "Join {organization_name} on Swath",
            "introduction": "You’re invited to the crew. Swath shows your route each day and keeps "
            "the before and after photos of every yard, even without signal.",
            "action": "Accept invite",
            "code_help": "Open Swath on your phone, tap “I have an invite” and paste this code.",
            "footnote": "This invite works for 7 days. If you weren’t expecting it, you can ignore it.",
        },
        "es": {
            "title": "Únete a {organization_name} en Swath",
            "introduction": "Te invitaron a la cuadrilla. Swath te muestra tu ruta de cada día y guarda "
            "las fotos de antes y de después de cada yarda, aun sin señal.",
            "action": "Aceptar invitación",
            "code_help": "Abre Swath en tu teléfono, toca “Tengo una invitación” y pega este código.",
            "footnote": "Esta invitación sirve por 7 días. Si no la esperabas, puedes ignorarla.",
        },
    },
    "reset": {
        "en": {
            "title": "Reset your Swath password",
            "introduction": "Choose a new password in the app. Your other phones will be signed out.",
            "action": "Choose a new password",
            "code_help": "Open Swath on your phone, tap “Forgot password?”, then “I have a code”, "
            "and paste this code.",
            "footnote": "This link works once, for one hour. If you didn’t ask for it, ignore it: "
            "your password stays the same.",
        },
        "es": {
            "title": "Restablece tu contraseña de Swath",
            "introduction": "Elige una contraseña nueva en la app. "
            "Se cerrará la sesión en tus otros teléfonos.",
            "action": "Elegir contraseña nueva",
            "code_help": "Abre Swath en tu teléfono, toca “¿Olvidaste tu contraseña?”, luego "
            "“Tengo un código”, y pega este código.",
            "footnote": "Este enlace sirve una sola vez, por una hora. Si no lo pediste, ignóralo: "
            "tu contraseña sigue igual.",
        },
    },
}

UNUSABLE_LINK_TEXTS: dict[LinkKind, dict[Language, Texts]] = {
    "invite": {
        "en": {
            "title": "This invite no longer works",
            "advice": "If you already joined, open Swath and sign in. Otherwise look for a newer invite "
            "in your e-mail, or ask your company for one.",
        },
        "es": {
            "title": "Esta invitación ya no sirve",
            "advice": "Si ya te uniste, abre Swath e inicia sesión. Si no, busca una invitación más "
            "reciente en tu correo o pídele una a tu empresa.",
        },
    },
    "reset": {
        "en": {
            "title": "This link no longer works",
            "advice": "Reset links work once, for one hour. Open Swath and tap “Forgot password?” "
            "to get a new one.",
        },
        "es": {
            "title": "Este enlace ya no sirve",
            "advice": "Estos enlaces sirven una sola vez, por una hora. Abre Swath y toca "
            "“¿Olvidaste tu contraseña?” para recibir otro.",
        },
    },
}


def format_link_texts(kind: LinkKind, language: Language, values: dict[str, str]) -> Texts:
    texts = SHARED_TEXTS[language] | LINK_TEXTS[kind][language]
    return {name: text.format_map(values) for name, text in texts.items()}
