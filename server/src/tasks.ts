import { closeExpiredJobsTask } from './features/jobs/close';
import { mailNoticeTask } from './features/notices/mail-task';
import type { Task } from './task-queue';

export const TASKS: Task[] = [closeExpiredJobsTask, mailNoticeTask];
