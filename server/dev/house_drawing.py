"""Draws the sky, trees and house above the lawn of a demo picture."""

import math
from random import Random

from PIL import ImageColor
from PIL.ImageDraw import ImageDraw

WIDTH, HEIGHT = 1600, 1200
HORIZON_Y = 620

Color = tuple[int, ...]

# Siding, roof, shutters, door.
PALETTES = [
    ("#f1e7d0", "#545b66", "#3d5a4c", "#8a3324"),
    ("#b9cbd9", "#414a56", "#27394d", "#e0a93b"),
    ("#f5f4ef", "#6f5446", "#2e3338", "#23485e"),
    ("#a8473a", "#474b50", "#2b2f33", "#f0ebdd"),
    ("#eedb9f", "#5d6168", "#35553f", "#6b3d28"),
    ("#a9b59c", "#57493f", "#4b3a30", "#9c3b2c"),
]
TRIM_COLOR = "#fbfaf6"
FOLIAGE_COLORS = [("#1f4a2a", "#6aa64c"), ("#24502c", "#86b552"), ("#47232c", "#a5544a")]


def mix_colors(first: str, second: str, fraction: float) -> Color:
    channels = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return tuple(round(start + (end - start) * min(max(fraction, 0), 1)) for start, end in channels)


def draw_sky(draw: ImageDraw, random: Random) -> None:
    for y in range(HORIZON_Y):
        draw.line((0, y, WIDTH, y), mix_colors("#6fb1e8", "#e6f2f7", y / HORIZON_Y))
    for _ in range(4):
        cloud_x, cloud_y = random.uniform(0, WIDTH), random.uniform(50, 230)
        for _ in range(45):
            left, top = random.gauss(cloud_x, 75) - 60, random.gauss(cloud_y, 12) - 20
            draw.ellipse((left, top, left + 120, top + 40), (255, 255, 255, 26))


def draw_foliage(
    draw: ImageDraw, random: Random, center: tuple[float, float], radius: float, colors: tuple[str, str]
) -> None:
    """Draw a ball of leaves that is lit from the upper left."""
    draw.circle(center, radius * 0.88, colors[0])
    for _ in range(int(radius**2 / 22) + 40):
        angle, distance = random.uniform(0, math.tau), math.sqrt(random.random())
        dx, dy = math.cos(angle) * distance, math.sin(angle) * distance
        light = 0.42 - 0.2 * dx - 0.36 * dy + random.uniform(-0.2, 0.2)
        position = (center[0] + dx * radius, center[1] + dy * radius)
        draw.circle(position, random.uniform(4, 9), mix_colors(*colors, light))


def draw_tree(draw: ImageDraw, random: Random, x: float) -> None:
    colors = random.choices(FOLIAGE_COLORS, weights=[3, 3, 1])[0]
    top_y = random.uniform(190, 280)
    draw.polygon(
        [(x - 24, HORIZON_Y + 22), (x - 13, top_y), (x + 13, top_y), (x + 24, HORIZON_Y + 22)], "#4f3b2c"
    )
    for dx, dy in [(0, -60), (-95, 30), (95, 25), (-55, 115), (65, 120), (0, 35)]:
        draw_foliage(draw, random, (x + dx, top_y + dy), random.uniform(88, 118), colors)


def draw_fence(draw: ImageDraw) -> None:
    draw.rectangle((0, HORIZON_Y - 48, WIDTH, HORIZON_Y - 40), "#d9d8d0")
    for x in range(0, WIDTH, 20):
        top_y = HORIZON_Y - 66
        draw.polygon(
            [(x, HORIZON_Y), (x, top_y), (x + 6, top_y - 9), (x + 12, top_y), (x + 12, HORIZON_Y)], "#f4f3ec"
        )


def draw_window(draw: ImageDraw, x: float, y: float, shutter_color: str) -> None:
    draw.rectangle((x - 52, y, x + 52, y + 88), shutter_color)
    draw.rectangle((x - 33, y - 4, x + 33, y + 92), TRIM_COLOR)
    draw.rectangle((x - 27, y + 2, x + 27, y + 86), "#486579")
    draw.polygon([(x - 27, y + 2), (x + 20, y + 2), (x - 27, y + 66)], (210, 232, 245, 110))
    draw.line((x, y, x, y + 88), TRIM_COLOR, 3)
    draw.line((x - 27, y + 44, x + 27, y + 44), TRIM_COLOR, 4)


def draw_wing(
    draw: ImageDraw, left: float, right: float, top: float, roof_inset: float, palette: tuple[str, ...]
) -> None:
    siding_color, roof_color = palette[:2]
    draw.rectangle((left, top, right, HORIZON_Y), siding_color)
    for y in range(int(top), HORIZON_Y, 13):
        draw.line((left, y, right, y), (0, 0, 0, 24), 2)
    for x in (left, right - 9):
        draw.rectangle((x, top, x + 9, HORIZON_Y), TRIM_COLOR)
    draw.rectangle((left, top, right, top + 20), (10, 20, 40, 55))
    roof_height = int((right - left) * 0.1 + 55)
    for offset in range(roof_height):
        inset = roof_inset * offset / roof_height - 26
        shade = offset / roof_height * 0.14 - (0.06 if offset % 12 < 2 else 0) + 0.06
        draw.line(
            (left + inset, top - offset, right - inset, top - offset), mix_colors(roof_color, "#fff", shade)
        )
    draw.rectangle((left - 28, top - 2, right + 28, top + 7), TRIM_COLOR)


def draw_garage(draw: ImageDraw, x: float, palette: tuple[str, ...]) -> None:
    draw_wing(draw, x - 125, x + 125, HORIZON_Y - 160, 60, palette)
    draw.rectangle((x - 85, HORIZON_Y - 122, x + 85, HORIZON_Y), "#eeede7", TRIM_COLOR, 5)
    for y in range(HORIZON_Y - 92, HORIZON_Y, 30):
        draw.line((x - 80, y, x + 80, y), "#c8c7c0", 2)


def draw_entrance(draw: ImageDraw, x: float, palette: tuple[str, ...]) -> None:
    top = HORIZON_Y - 146
    draw.rectangle((x - 46, top, x + 46, HORIZON_Y), TRIM_COLOR)
    draw.rectangle((x - 32, top + 12, x + 32, HORIZON_Y - 12), palette[3])
    draw.rectangle((x - 20, top + 24, x + 20, top + 56), "#a9c6d6")
    draw.circle((x + 22, top + 80), 4, "#d9b65c")
    draw.polygon([(x - 70, top), (x, top - 44), (x + 70, top)], palette[1], TRIM_COLOR, 7)
    draw.rectangle((x - 58, HORIZON_Y - 12, x + 58, HORIZON_Y + 4), "#bdb8ad")


def draw_house(draw: ImageDraw, random: Random, variant: int) -> float:
    """Draw the house with its surroundings, and return the x of its door."""
    palette = PALETTES[variant % len(PALETTES)]
    story_count = 1 + (variant + variant // len(PALETTES)) % 2
    door_x = WIDTH / 2 + random.uniform(-70, 70)
    half_width = 350 if story_count == 1 else 315
    top = HORIZON_Y - 60 - 140 * story_count

    for x in range(-40, WIDTH + 80, 110):
        center = (x, HORIZON_Y - random.uniform(40, 130))
        draw_foliage(draw, random, center, random.uniform(90, 130), ("#4c7860", "#86ab80"))
    if variant % 3 != 1:
        draw_fence(draw)
    if variant % 4 < 2:
        draw_garage(draw, door_x + random.choice([-1, 1]) * (half_width + 115), palette)
    chimney_x = door_x + random.choice([-170, 130])
    draw.rectangle((chimney_x, top - 165, chimney_x + 46, top - 60), "#96543f")
    draw_wing(draw, door_x - half_width, door_x + half_width, top, random.choice([45, 130]), palette)
    for story in range(story_count):
        offsets = [-0.76, -0.39, 0.39, 0.76] + ([0] if story else [])
        for offset in offsets:
            draw_window(draw, door_x + offset * half_width, HORIZON_Y - 152 - 148 * story, palette[2])
    draw_entrance(draw, door_x, palette)
    return door_x


def draw_planting(draw: ImageDraw, random: Random, door_x: float) -> None:
    """Draw the shrubs and trees that stand on the far edge of the lawn."""
    flower_color = random.choice(["#f2a7c3", "#f8f5ee", "#9db4f0", "#f0685c"])
    for side in (-1, 1):
        for offset in (105, 175, 245, 310):
            x, radius = door_x + side * offset, random.uniform(27, 38)
            draw_foliage(draw, random, (x, HORIZON_Y - radius / 3), radius, FOLIAGE_COLORS[0])
            for _ in range(14 if offset in (105, 245) else 0):
                draw.circle((random.gauss(x, 15), random.gauss(HORIZON_Y - 18, 11)), 4, flower_color)
        draw_tree(draw, random, WIDTH / 2 + side * random.uniform(660, 760))
