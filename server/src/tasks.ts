import { deleteExpiredDataTask } from './features/account/retention-task';
import { sendAlertsTask } from './features/alerts/tasks';
import { sendDueRejectionsTask } from './features/applications/rejections';
import {
  sendInterviewRemindersTask,
  sendNoResponseNoticesTask,
} from './features/applications/reminders';
import {
  sendApplicantDigestsTask,
  sendUnansweredRemindersTask,
} from './features/desk/employer-notices';
import { refreshResponseRatesTask } from './features/desk/response-rate';
import { deleteFileTask } from './features/files/cleanup';
import { closeExpiredJobsTask } from './features/jobs/close';
import { mailNoticeTask } from './features/notices/mail-task';
import { readPushReceiptsTask, sendPushBatchTask } from './features/notices/push';
import { reindexJobsTask } from './features/search/index-jobs';
import { askPaymentQuestionTask } from './features/trust/payment-question';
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
  sendAlertsTask,
  sendDueRejectionsTask,
  sendInterviewRemindersTask,
  sendNoResponseNoticesTask,
  sendApplicantDigestsTask,
  sendUnansweredRemindersTask,
  refreshResponseRatesTask,
];
