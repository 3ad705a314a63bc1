from dataclasses import dataclass
from datetime import date, timedelta

TERM_WEEK_COUNT = 15
ELAPSED_WEEK_COUNT = 4


@dataclass(frozen=True)
class Term:
    start_date: date

    @property
    def end_date(self) -> date:
        """The Friday of the last week."""
        return self.get_week_start(TERM_WEEK_COUNT) + timedelta(days=4)

    @property
    def name(self) -> str:
        midpoint = self.get_week_start(TERM_WEEK_COUNT // 2)
        season = "Spring" if midpoint.month <= 5 else "Summer" if midpoint.month <= 8 else "Fall"
        return f"{season} {midpoint.year}"

    def get_week_start(self, week_number: int) -> date:
        return self.start_date + timedelta(weeks=week_number - 1)


def get_current_term(today: date) -> Term:
    return Term(today - timedelta(days=today.weekday(), weeks=ELAPSED_WEEK_COUNT))
