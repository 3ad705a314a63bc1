"""Sunset awards. Every function runs under the user's lock, in the write that changes a status."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select

from sundue.clock import get_local_date
from sundue.revisions.transaction import WriteTransaction
from sundue.rewards.models import Completion, SunsetEntry, SunsetReason
from sundue.rewards.streaks import Streak, find_streak
from sundue.users.schemas import REWARD_RULES


@dataclass(frozen=True)
class RewardedTask:
    id: UUID
    title: str
    due_at: datetime | None


@dataclass(frozen=True)
class Award:
    reason: SunsetReason
    amount: int
    threshold: int | None = None
    streak_date: date | None = None


def award_completion(write: WriteTransaction, task: RewardedTask, *, completed_at: datetime) -> int:
    """Record a completion and pay for it. Returns the amount that reopening subtracts."""
    local_date = get_local_date(completed_at, write.user.time_zone)
    write.session.add(
        Completion(user_id=write.user.id, assignment_id=task.id, local_date=local_date)
    )
    active_dates = _refresh_progress(write)

    task_awards = _compute_task_awards(task, completed_at)
    # Without the flush, the user's progress and balance are written in one UPDATE.
    with write.session.no_autoflush:
        bonuses = [
            *_find_unpaid_streak_bonuses(write, find_streak(active_dates, local_date)),
            *_find_unpaid_milestones(write),
        ]
    for award in task_awards + bonuses:
        _append_entry(write, task, award, completed_at)
    return sum(award.amount for award in task_awards)


def revoke_completion(
    write: WriteTransaction, task: RewardedTask, *, amount: int, reopened_at: datetime
) -> None:
    """Remove a completion and subtract its `amount`. Streak and milestone bonuses remain."""
    write.session.execute(
        delete(Completion).filter_by(user_id=write.user.id, assignment_id=task.id)
    )
    _refresh_progress(write)
    # An assignment that was imported as done has earned nothing.
    if amount > 0:
        _append_entry(write, task, Award(SunsetReason.REOPEN, -amount), reopened_at)


def _refresh_progress(write: WriteTransaction) -> set[date]:
    """Derive the user's streak and count from the completions, and return the active dates."""
    user = write.user
    completion_count, dates = write.session.execute(
        select(func.count(), func.array_agg(Completion.local_date.distinct())).where(
            Completion.user_id == user.id
        )
    ).one()
    active_dates: set[date] = set(dates or [])
    last_date = max(active_dates, default=None)

    user.completion_count = completion_count
    user.last_active_date = last_date
    user.streak_days = find_streak(active_dates, last_date).day_count if last_date else 0
    return active_dates


def _compute_task_awards(task: RewardedTask, completed_at: datetime) -> list[Award]:
    awards = [Award(SunsetReason.TASK_DONE, REWARD_RULES.task_done_amount)]
    required_lead_time = timedelta(hours=REWARD_RULES.early_bonus_hours)
    if task.due_at is not None and task.due_at - completed_at >= required_lead_time:
        awards.append(Award(SunsetReason.EARLY_BONUS, REWARD_RULES.early_bonus_amount))
    return awards


def _find_unpaid_streak_bonuses(write: WriteTransaction, streak: Streak) -> list[Award]:
    period_days = REWARD_RULES.streak_bonus_days
    # A bonus counts as paid if any of its days is in the streak, even after its last day's
    # completion was reopened.
    last_overlapping_date = streak.last_date + timedelta(days=period_days - 1)
    paid_count = write.session.execute(
        select(func.count()).where(
            SunsetEntry.user_id == write.user.id,
            SunsetEntry.streak_date.between(streak.first_date, last_overlapping_date),
        )
    ).scalar_one()
    reached_day_counts = range(period_days, streak.day_count + 1, period_days)
    return [
        Award(
            SunsetReason.STREAK,
            REWARD_RULES.streak_bonus_amount,
            threshold=day_count,
            streak_date=streak.first_date + timedelta(days=day_count - 1),
        )
        for day_count in reached_day_counts[paid_count:]
    ]


def _find_unpaid_milestones(write: WriteTransaction) -> list[Award]:
    completion_count = write.user.completion_count
    if completion_count not in REWARD_RULES.milestone_counts:
        return []
    paid_entry_id = write.session.scalar(
        select(SunsetEntry.id).filter_by(
            user_id=write.user.id, reason=SunsetReason.MILESTONE, threshold=completion_count
        )
    )
    if paid_entry_id is not None:
        return []
    return [Award(SunsetReason.MILESTONE, REWARD_RULES.milestone_amount, completion_count)]


def _append_entry(
    write: WriteTransaction, task: RewardedTask, award: Award, created_at: datetime
) -> None:
    write.user.sunset_balance += award.amount
    write.session.add(
        SunsetEntry(
            user_id=write.user.id,
            amount=award.amount,
            reason=award.reason,
            ref_id=task.id,
            title=task.title,
            threshold=award.threshold,
            streak_date=award.streak_date,
            revision=write.revision,
            created_at=created_at,
        )
    )
