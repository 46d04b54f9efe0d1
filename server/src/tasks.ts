import { ALERT_TASKS } from './features/alerts/tasks';
import { DESK_TASKS } from './features/desk/tasks';
import { closeExpiredJobsTask } from './features/jobs/close';
import { mailNoticeTask } from './features/notices/mail-task';
import { deleteExpiredDataTask } from './features/account/retention-task';
import { deleteFileTask } from './features/files/cleanup';
import { readPushReceiptsTask, sendPushBatchTask } from './features/notices/push';
import { askPaymentQuestionTask } from './features/trust/payment-question';
import { reindexJobsTask } from './features/search/index-jobs';
import type { Task } from './task-queue';

export const TASKS: Task[] = [
  closeExpiredJobsTask,
  mailNoticeTask,
  askPaymentQuestionTask,
  deleteExpiredDataTask,
  deleteFileTask,
  readPushReceiptsTask,
  reindexJobsTask,
  sendPushBatchTask,
  ...ALERT_TASKS,
  ...DESK_TASKS,
];
