"""Resolves a step of an approval route to the users who can decide it."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID


class ApproverRole(StrEnum):
    MANAGER = auto()
    # The manager's manager.
    SECOND_MANAGER = auto()
    HR = auto()
    ADMIN = auto()
    NAMED_USER = auto()


FALLBACK_ROLES = [ApproverRole.HR, ApproverRole.ADMIN]


@dataclass(frozen=True)
class ApproverDirectory:
    active_ids: frozenset[UUID]
    hr_ids: frozenset[UUID]
    admin_ids: frozenset[UUID]
    manager_ids_by_user_id: Mapping[UUID, UUID | None]

    def get_manager_id(self, user_id: UUID | None) -> UUID | None:
        return self.manager_ids_by_user_id.get(user_id) if user_id else None


@dataclass(frozen=True)
class Assignment:
    role: ApproverRole
    candidate_ids: frozenset[UUID]


def resolve_step(
    role: ApproverRole, named_user_id: UUID | None, requester_id: UUID, directory: ApproverDirectory
) -> Assignment:
    """Assign a step to `role`, or else to a fallback role. It has no candidate if all are empty."""
    manager_id = directory.get_manager_id(requester_id)
    user_ids_by_role: dict[ApproverRole, Collection[UUID | None]] = {
        ApproverRole.MANAGER: [manager_id],
        ApproverRole.SECOND_MANAGER: [directory.get_manager_id(manager_id)],
        ApproverRole.HR: directory.hr_ids,
        ApproverRole.ADMIN: directory.admin_ids,
        ApproverRole.NAMED_USER: [named_user_id],
    }
    for candidate_role in [role, *FALLBACK_ROLES]:
        active_ids = directory.active_ids.intersection(user_ids_by_role[candidate_role])
        if candidate_ids := active_ids - {requester_id}:
            return Assignment(candidate_role, candidate_ids)
    return Assignment(role, frozenset())


def exclude_earlier_approvers(
    candidate_ids: Collection[UUID], approver_ids: Collection[UUID]
) -> list[UUID]:
    """Drop the candidates who approved an earlier step, unless that would leave none."""
    return sorted(set(candidate_ids).difference(approver_ids) or candidate_ids)
