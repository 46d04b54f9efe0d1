import { waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { createEmployer, publishJob } from '../../test/builders';
import { launchApp, pressControl, server } from './support/app';

/** Opens a job's share sheet, and returns the message that it must share. */
async function openShareSheet() {
  const job = await publishJob(await createEmployer(server));
  await launchApp(`/jobs/${job.id}`);
  await pressControl('button', 'Share this job');
  return `Junior Accountant at Ìlera Foods\n${server.url}/vacancies/${job.id}-junior-accountant`;
}

test("Share opens WhatsApp with the job's light URL", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const message = await openShareSheet();

  await pressControl('button', 'Share on WhatsApp');

  await waitFor(() =>
    expect(openUrl).toHaveBeenCalledWith(`https://wa.me/?text=${encodeURIComponent(message)}`),
  );
});

test("Share offers the system's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const message = await openShareSheet();

  await pressControl('button', 'Share another way');

  await waitFor(() => expect(share).toHaveBeenCalledWith({ message }));
});

test.each([
  ['https://jobs.example.com/vacancies/12-driver?utm_source=whatsapp', '/jobs/12'],
  ['https://jobs.example.com/vacancies/companies/3-ilera-foods', '/companies/3'],
  [
    'https://jobs.example.com/vacancies/sales-jobs-in-kano',
    '/search?stateCode=KN&disciplines=sales',
  ],
  [
    'https://jobs.example.com/vacancies?keyword=M%26E+officer&state=',
    '/search?keyword=M%26E%20officer',
  ],
  ['/vacancies/12', '/jobs/12'],
  ['ngjobs://messages/4', 'ngjobs://messages/4'],
  ['https://', 'https://'],
])('the link %s opens %s', (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
