/** @jest-environment-options {"hasServer": false} */
import { fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { clearCachedFiles, saveFile } from '@/platform/download';
import { UploadButton } from '@/ui/upload';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { bytes: new ArrayBuffer(8), mimeType: 'application/pdf' };

test("a downloaded PDF opens in Android's viewer", async () => {
  await saveFile(PDF, 'cv.pdf');

  expect(startActivityAsync).toHaveBeenCalledWith(
    'android.intent.action.VIEW',
    expect.objectContaining({ type: PDF.mimeType, flags: 1 }),
  );
});

test('a downloaded PDF goes to the share sheet when no viewer is installed', async () => {
  startActivityAsync.mockRejectedValueOnce(new Error('ActivityNotFoundException'));

  await saveFile(PDF, 'cv.pdf');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/cv\.pdf$/), {
    mimeType: PDF.mimeType,
  });
});

test("clearing cached files deletes the picker's copy of a CV", () => {
  const file = new File(Paths.cache, 'DocumentPicker', 'cv.pdf');
  file.create({ intermediates: true });

  clearCachedFiles();

  expect(file.exists).toBe(false);
});

test('a file that the picker cannot copy shows an error', async () => {
  const pickFile = jest.fn().mockRejectedValue(new Error('Failed to read the document'));
  render(<UploadButton label="Upload" path="/api/files" pickFile={pickFile} />);

  fireEvent.press(screen.getByRole('button', { name: 'Upload' }));

  expect(await screen.findByText(/We could not open that file/)).toBeOnTheScreen();
});
