from typing import Annotated

from pydantic import StringConstraints, WithJsonSchema

from staffroom.api.schemas import ApiInput

MAX_EMOJI_LENGTH = 16

# The three forms of an emoji sequence in Unicode Technical Standard #51.
FLAG = r"\p{Regional_Indicator}{2}"
KEYCAP = r"[0-9#*]\x{FE0F}?\x{20E3}"
PICTOGRAPH = r"\p{Extended_Pictographic}[\p{Emoji_Modifier}\x{FE0F}\x{E0020}-\x{E007F}]*"
JOINED_PICTOGRAPHS = rf"{PICTOGRAPH}(\x{{200D}}{PICTOGRAPH})*"

Emoji = Annotated[
    str,
    StringConstraints(
        max_length=MAX_EMOJI_LENGTH, pattern=f"^({FLAG}|{KEYCAP}|{JOINED_PICTOGRAPHS})$"
    ),
    # JSON Schema tools cannot parse the pattern, which is in the syntax of Pydantic's engine.
    WithJsonSchema({"type": "string", "description": "One emoji.", "examples": ["👍"]}),
]


class ReactionInput(ApiInput):
    emoji: Emoji
