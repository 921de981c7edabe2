"""The proof page's text. Placeholders are `str.format` fields."""

from typing import Any

from swath.models import Language

ENGLISH = {
    "title": "Proof of service",
    "arrived": "Arrived",
    "finished": "Finished",
    "duration": "Duration",
    "minutes": "{count} min",
    "kinds": {"before": "Before", "after": "After"},
    "photo_descriptions": {"before": "The lawn before mowing", "after": "The lawn after mowing"},
    "compare": "Slide to compare before and after",
    "open_photo": {"before": "Full before photo", "after": "Full after photo"},
    "all_photos": "All photos",
    "location": "Location check",
    "at_arrival": "At arrival",
    "at_finish": "At finish",
    "distance": "{distance} from the property",
    "accuracy": "GPS accuracy ±{distance}",
    "not_measured": "Not measured",
    "method": "The crew’s phone read its position twice. Distances are to the property’s map pin.",
    "confirmed_title": "Confirmed on site",
    "confirmed_detail": "GPS placed the crew within {radius} of the property at arrival and at finish.",
    "flagged_title": "Recorded with exceptions",
    "flag_reasons": {
        "distance": "A GPS reading was more than {radius} from the property.",
        "accuracy": "The GPS signal was too weak for a precise position.",
        "duration": "The recorded visit lasted less than 5 minutes.",
        "no_gps_fix": "The phone could not get a GPS position.",
        "mocked_location": "The phone reported a simulated position, so it was not used.",
        "pin_unconfirmed": "The property had no checked map pin, so the distance could not be measured.",
        "photo_missing": "A photo of this visit is missing.",
    },
    "reviewed": "Reviewed by {company} on {date}.",
    "print": "Print or save as PDF",
    "footnote": "Shared by {company}. This link works until {date}.",
    "recorded_with": "Recorded with Swath",
    "unusable_link": {
        "title": "This link is no longer available",
        "advice": (
            "Proof links work for 30 days, and the company can turn them off sooner. "
            "Ask your lawn care company for a new one."
        ),
    },
    "date": "{month} {day}, {year}",
    "weekdays": "Monday Tuesday Wednesday Thursday Friday Saturday Sunday",
    "months": "January February March April May June July August September October November December",
    "day_periods": ["AM", "PM"],
}

SPANISH = {
    "title": "Comprobante de servicio",
    "arrived": "Llegada",
    "finished": "Fin",
    "duration": "Duración",
    "minutes": "{count} min",
    "kinds": {"before": "Antes", "after": "Después"},
    "photo_descriptions": {"before": "El pasto antes del corte", "after": "El pasto después del corte"},
    "compare": "Desliza para comparar antes y después",
    "open_photo": {"before": "Ver foto de antes", "after": "Ver foto de después"},
    "all_photos": "Todas las fotos",
    "location": "Ubicación",
    "at_arrival": "Al llegar",
    "at_finish": "Al terminar",
    "distance": "A {distance} de la propiedad",
    "accuracy": "Precisión del GPS ±{distance}",
    "not_measured": "Sin medir",
    "method": "El teléfono de la cuadrilla leyó su posición dos veces. "
    "La distancia es al pin de la propiedad.",
    "confirmed_title": "Confirmado en el lugar",
    "confirmed_detail": "El GPS ubicó a la cuadrilla a {radius} o menos al llegar y al terminar.",
    "flagged_title": "Registrado con observaciones",
    "flag_reasons": {
        "distance": "Una lectura del GPS quedó a más de {radius} de la propiedad.",
        "accuracy": "La señal del GPS era muy débil para dar una posición precisa.",
        "duration": "La visita registrada duró menos de 5 minutos.",
        "no_gps_fix": "El teléfono no pudo obtener una posición de GPS.",
        "mocked_location": "El teléfono reportó una posición simulada, así que no se usó.",
        "pin_unconfirmed": "La propiedad no tenía un pin revisado, así que no se midió la distancia.",
        "photo_missing": "Falta una foto de esta visita.",
    },
    "reviewed": "Revisado por {company} el {date}.",
    "print": "Imprimir o guardar como PDF",
    "footnote": "Compartido por {company}. Este enlace sirve hasta el {date}.",
    "recorded_with": "Registrado con Swath",
    "unusable_link": {
        "title": "Este enlace ya no está disponible",
        "advice": (
            "Los enlaces sirven por 30 días, y la empresa puede anularlos antes. "
            "Pídele uno nuevo a tu empresa de jardinería."
        ),
    },
    "date": "{day} de {month} de {year}",
    "weekdays": "Lunes Martes Miércoles Jueves Viernes Sábado Domingo",
    "months": "enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre",
    "day_periods": ["a.m.", "p.m."],
}

TEXTS: dict[Language, dict[str, Any]] = {"en": ENGLISH, "es": SPANISH}
