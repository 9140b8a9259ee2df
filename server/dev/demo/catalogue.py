"""The demo company's equipment."""

import hashlib
from dataclasses import dataclass
from itertools import count
from string import ascii_uppercase

from dev.company_description import ItemDescription


@dataclass(frozen=True)
class Product:
    name: str
    category: str
    first_code: str
    unit_count: int
    case_name: str | None = None
    units_per_case: int = 0


PRODUCTS = [
    Product("Line array top 12″", "Audio", "SPK0401", 48),
    Product("Subwoofer 18″", "Audio", "SPK0501", 24),
    Product("Stage monitor 15″", "Audio", "SPK0601", 32),
    Product("Powered speaker 10″", "Audio", "SPK0701", 36),
    Product("Digital mixer 32 ch", "Audio", "MIX0001", 10),
    Product("Stage box 24/12", "Audio", "MIX0101", 12),
    Product("Power amplifier 4 ch", "Audio", "AMP0001", 24, "Amp rack", 3),
    Product("Handheld mic", "Audio", "MIC0081", 60),
    Product("Wireless mic", "Audio", "MIC0201", 40, "Wireless mic rack", 4),
    Product("Lavalier mic", "Audio", "MIC0301", 24, "Lavalier kit", 6),
    Product("DI box", "Audio", "DI0001", 32, "DI case", 8),
    Product("Mic stand", "Audio", "STD0001", 60),
    Product("Followspot 1200", "Lighting", "LX0101", 8),
    Product("LED wash", "Lighting", "LX0201", 96),
    Product("Moving head spot", "Lighting", "LX0301", 40, "Moving head case", 2),
    Product("Battery uplighter", "Lighting", "LX0401", 72, "Uplighter case", 6),
    Product("Profile spot 750", "Lighting", "LX0501", 48),
    Product("Lighting console", "Lighting", "LX0601", 8),
    Product("Hazer", "Lighting", "LX0701", 8),
    Product("Projector 12k", "Video", "VID0001", 10),
    Product("LED wall panel", "Video", "VID0101", 96, "LED panel case", 8),
    Product("Display 65″", "Video", "VID0301", 18),
    Product("PTZ camera", "Video", "VID0401", 12, "Camera case", 2),
    Product("Vision mixer", "Video", "VID0501", 6),
    Product("Box truss 3 m", "Rigging", "RIG0001", 64),
    Product("Chain hoist 1 t", "Rigging", "RIG0101", 24),
    Product("Stage deck 2 x 1 m", "Staging", "STG0001", 60),
    Product("Lectern", "Staging", "STG0101", 6),
    Product("Power distro 63 A", "Power", "PWR0001", 14),
    Product("Power cable 25 m", "Cables", "CBL0001", 60, "Power cable trunk", 10),
    Product("Multicore 50 m", "Cables", "CBL0101", 16),
    Product("Two-way radio", "Comms", "COM0001", 36, "Radio case", 6),
]

# Each of these cases holds one case of each listed name.
NESTED_CASES = {
    "Conference audio trunk A": ["Lavalier kit A", "DI case A", "Radio case A"],
    "Conference audio trunk B": ["Lavalier kit B", "DI case B", "Radio case B"],
}

CODE_DIGIT_COUNT = 4
CATEGORIES_WITHOUT_RFID = {"Cables", "Staging"}
CATEGORIES_WITH_NFC = {"Rigging", "Power", "Cases"}
SGTIN_96_HEADER = "3034"
NXP_MANUFACTURER_CODE = "04"


def _describe_item(code: str, name: str, category: str, case_key: str | None) -> ItemDescription:
    digest = hashlib.sha256(code.encode()).hexdigest().upper()
    return ItemDescription(
        key=code,
        name=name,
        category=category,
        case_key=case_key,
        qr_code=code,
        nfc_uid=NXP_MANUFACTURER_CODE + digest[:12] if category in CATEGORIES_WITH_NFC else None,
        rfid_epc=None if category in CATEGORIES_WITHOUT_RFID else SGTIN_96_HEADER + digest[-20:],
    )


def build_catalogue() -> list[ItemDescription]:
    """Return about 1,200 items, keyed by QR code. A case precedes its contents."""
    items: list[ItemDescription] = []
    case_numbers = count(1)
    outer_case_keys: dict[str, str] = {}

    def add_case(name: str) -> str:
        code = f"CASE{next(case_numbers):03}"
        items.append(_describe_item(code, name, "Cases", outer_case_keys.get(name)))
        return code

    for name, inner_names in NESTED_CASES.items():
        outer_case_keys.update(dict.fromkeys(inner_names, add_case(name)))

    for product in PRODUCTS:
        prefix = product.first_code[:-CODE_DIGIT_COUNT]
        first_number = int(product.first_code[-CODE_DIGIT_COUNT:])
        case_key = None
        for index in range(product.unit_count):
            if product.case_name and index % product.units_per_case == 0:
                letter = ascii_uppercase[index // product.units_per_case]
                case_key = add_case(f"{product.case_name} {letter}")
            code = f"{prefix}{first_number + index:0{CODE_DIGIT_COUNT}}"
            items.append(_describe_item(code, product.name, product.category, case_key))
    return items


class Inventory:
    """Allocates items to jobs, so that no item is on two unfinished jobs."""

    def __init__(self, items: list[ItemDescription]) -> None:
        self._items = items
        self._reserved_keys: set[str] = set()

    def find_free_keys(self, quantities: dict[str, int]) -> list[str]:
        """Return the keys of free top-level items by name prefix, each with its contents."""
        keys: list[str] = []
        for name_prefix, quantity in quantities.items():
            matches = [
                item.key
                for item in self._items
                if item.case_key is None
                and item.key not in self._reserved_keys
                and (item.name or item.key).startswith(name_prefix)
            ]
            if len(matches) < quantity:
                raise ValueError(f"{quantity} of {name_prefix!r} requested, {len(matches)} free")
            for key in matches[:quantity]:
                keys += self._list_with_contents(key)
        return keys

    def reserve_keys(self, quantities: dict[str, int]) -> list[str]:
        keys = self.find_free_keys(quantities)
        self._reserved_keys.update(keys)
        return keys

    def _list_with_contents(self, key: str) -> list[str]:
        keys = [key]
        for item in self._items:
            if item.case_key == key:
                keys += self._list_with_contents(item.key)
        return keys
