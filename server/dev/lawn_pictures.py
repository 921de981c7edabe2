"""Drawn before and after pictures for the demo data and the preview's camera."""

import io
import zlib
from functools import cache
from random import Random

from PIL import Image
from PIL.ImageDraw import ImageDraw

from dev.house_drawing import HEIGHT, HORIZON_Y, WIDTH, draw_house, draw_planting, draw_sky, mix_colors

VARIANT_COUNT = 12
OUTPUT_SIZE = (1200, 900)
LAWN_HEIGHT = HEIGHT - HORIZON_Y


def get_variant(seed: str | int) -> int:
    return zlib.crc32(str(seed).encode()) % VARIANT_COUNT


def get_scale(y: float) -> float:
    """Return the apparent size of an object at `y`, which is 1 at the bottom edge."""
    return 0.2 + 0.8 * (y - HORIZON_Y) / LAWN_HEIGHT


def list_blade_positions(random: Random, count: int) -> list[tuple[float, float]]:
    """Return positions from far to near, denser in the distance."""
    depths = sorted(random.random() ** 1.5 for _ in range(count))
    return [(random.uniform(0, WIDTH), HORIZON_Y + 4 + depth * LAWN_HEIGHT * 1.08) for depth in depths]


def draw_mowed_grass(draw: ImageDraw, random: Random, vanishing_x: float) -> None:
    stripe_width = 250
    far_width = stripe_width * get_scale(HORIZON_Y)
    for index in range(-24, 24):
        far_x, near_x = vanishing_x + index * far_width, vanishing_x + index * stripe_width
        corners = [
            (far_x, HORIZON_Y),
            (far_x + far_width, HORIZON_Y),
            (near_x + stripe_width, HEIGHT),
            (near_x, HEIGHT),
        ]
        draw.polygon(corners, "#74b548" if index % 2 else "#478f36")
    for x, y in list_blade_positions(random, 22_000):
        scale = get_scale(y)
        color = (200, 235, 130, 46) if random.random() < 0.5 else (15, 65, 20, 46)
        draw.line((x, y, x + random.uniform(-4, 4) * scale, y - 16 * scale), color, 1 + int(2.5 * scale))


def draw_long_grass(draw: ImageDraw, random: Random) -> None:
    draw.rectangle((0, HORIZON_Y, WIDTH, HEIGHT), "#4f7029")
    for x, y in list_blade_positions(random, 15_000):
        scale = get_scale(y)
        height, lean = random.uniform(45, 125) * scale, random.gauss(6, 20) * scale
        tip = (x + lean, y - height)
        color = mix_colors("#35591f", "#c9c47a" if random.random() < 0.2 else "#93b548", random.random())
        middle_x, middle_y = x + lean * 0.3, y - height * 0.6
        draw.polygon(
            [
                (x - 3.5 * scale, y),
                (middle_x - 2 * scale, middle_y),
                tip,
                (middle_x + 2 * scale, middle_y),
                (x + 3.5 * scale, y),
            ],
            color,
        )
        if random.random() < 0.011:
            draw.circle(tip, 2 + 8 * scale, random.choice(["#f7d21e", "#f7d21e", "#f1efe2"]))


def draw_shade(draw: ImageDraw) -> None:
    for offset in range(70):
        draw.line((0, HORIZON_Y + offset, WIDTH, HORIZON_Y + offset), (8, 40, 22, 105 - offset * 3 // 2))


@cache
def draw_variant(variant: int, *, is_mowed: bool) -> bytes:
    image = Image.new("RGB", (WIDTH, HEIGHT))
    draw = ImageDraw(image, "RGBA")
    # The grass has its own generator, so everything else is the same in both pictures.
    scene_random, grass_random = Random(variant), Random(variant)
    draw_sky(draw, scene_random)
    door_x = draw_house(draw, scene_random, variant)
    vanishing_x = door_x + scene_random.uniform(-260, 260)
    if is_mowed:
        draw_mowed_grass(draw, grass_random, vanishing_x)
    else:
        draw_long_grass(draw, grass_random)
    draw_shade(draw)
    draw_planting(draw, scene_random, door_x)

    buffer = io.BytesIO()
    image.resize(OUTPUT_SIZE, Image.Resampling.BILINEAR).save(buffer, "JPEG", quality=82)
    return buffer.getvalue()


def draw_lawn(seed: str | int, is_mowed: bool) -> bytes:
    """Return a JPEG of the house that `seed` selects. The demo data uses a yard's id as its seed."""
    return draw_variant(get_variant(seed), is_mowed=is_mowed)
