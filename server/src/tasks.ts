import { ALERT_TASKS } from './features/alerts/tasks';
import { DESK_TASKS } from './features/desk/tasks';
import { closeExpiredJobsTask } from './features/jobs/close';
import { mailNoticeTask } from './features/notices/mail-task';
import type { Task } from './task-queue';

export const TASKS: Task[] = [closeExpiredJobsTask, mailNoticeTask, ...ALERT_TASKS, ...DESK_TASKS];
