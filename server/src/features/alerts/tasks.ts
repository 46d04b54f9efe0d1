import type { Task } from '../../task-queue';

export const ALERT_TASKS: Task[] = [];
