import type { Task } from '../../task-queue';
import { sendDueRejectionsTask } from '../applications/rejections';
import { sendInterviewRemindersTask, sendNoResponseNoticesTask } from '../applications/reminders';
import { sendApplicantDigestsTask, sendUnansweredRemindersTask } from './employer-notices';
import { refreshResponseRatesTask } from './response-rate';

export const DESK_TASKS: Task[] = [
  sendDueRejectionsTask,
  sendInterviewRemindersTask,
  sendNoResponseNoticesTask,
  sendApplicantDigestsTask,
  sendUnansweredRemindersTask,
  refreshResponseRatesTask,
];
