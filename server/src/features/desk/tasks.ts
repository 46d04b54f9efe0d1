import type { Task } from '../../task-queue';

export const DESK_TASKS: Task[] = [];
