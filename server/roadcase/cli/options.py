"""Options that several commands share."""

from typing import Annotated

import typer

from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.periods import Period, build_period
from roadcase.backoffice.tables.dates import DateOrder, parse_date_time

FirstDayOption = Annotated[str, typer.Option("--from", help="The first day, as 2027-03-01.")]
LastDayOption = Annotated[str, typer.Option("--to", help="The last day, included.")]
EventOption = Annotated[str | None, typer.Option("--event", help="An event's reference.")]
DateOrderOption = Annotated[
    DateOrder | None,
    typer.Option("--date-order", help="Whether 03/04/2027 is day/month or month/day."),
]


def parse_period(
    scope: CompanyScope, first_day: str, last_day: str, date_order: DateOrder | None
) -> Period:
    first, last = (parse_date_time(text, date_order).value.date() for text in (first_day, last_day))
    return build_period(first, last, scope.time_zone)
