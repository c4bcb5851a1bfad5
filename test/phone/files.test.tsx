import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { listDiary } from '@chalkline/domain/diary';
import { listReceipts } from '@chalkline/domain/fees/payments';
import { fileNameOf } from '@chalkline/domain/files';
import { listSections } from '@chalkline/domain/sections';
import { download, request } from '@/services/api/client';
import { offerFile, openFile } from '@/services/files/device';
import { pickPhoto, takePhoto } from '@/services/files/pick';
import { printLabels } from '@/services/library/printLabels';
import {
  callEndpointAs,
  fillField,
  launchAndSignIn,
  pressButton,
  relaunchApp,
  setNetworkConnected,
} from '../support/phone/phoneTest';

function createCachedFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

async function waitForSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = new File(jest.mocked(shareAsync).mock.lastCall[0]);
  return { name: file.name, content: Buffer.from(await file.bytes()).toString() };
}

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  jest.mocked(printToFileAsync).mockImplementation(async () => createCachedFile('print.pdf', '%PDF-1.7'));
});

describe('printing and sharing', () => {
  test('a receipt is shared as a PDF with its number and page margins', async () => {
    const [receipt] = (await callEndpointAs('clerk', listReceipts, {})).items;
    await launchAndSignIn('clerk', 'Payment', { id: receipt.paymentId });

    await pressButton('Print receipt');

    expect(await waitForSharedFile()).toEqual({
      name: `Receipt ${receipt.receiptNo}.pdf`,
      content: '%PDF-1.7',
    });
    expect(jest.mocked(printToFileAsync).mock.lastCall[0]).toMatchObject({
      html: expect.stringContaining(receipt.receiptNo),
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
    });
  });

  test('a sheet of labels has no page margins', async () => {
    await printLabels({ name: 'Hill School' }, [{ barcode: 'B1', title: 'Matilda' }], 0);

    expect(jest.mocked(printToFileAsync).mock.lastCall[0]).toMatchObject({
      html: expect.stringContaining('margin: 0mm'),
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
    });
  });

  test('an export is shared as an xlsx file', async () => {
    await launchAndSignIn('admin', 'Sections');

    await pressButton('Export to Excel');

    const { name, content } = await waitForSharedFile();
    expect(name).toMatch(/^Sections .*\.xlsx$/);
    expect(content).toContain('xl/worksheets/sheet1.xml');
  });

  test.each([
    ['brackets', 'Notes [1] x^2.pdf', 'Notes -1- x-2.pdf'],
    ['a path', '../Class 5/A.pdf', '..-Class 5-A.pdf'],
    ['300 bytes', `${'क'.repeat(100)}.docx`, `${'क'.repeat(60)}.docx`],
  ])('a file name with %s is made safe', async (_, name, expected) => {
    await offerFile(name, 'text');

    expect((await waitForSharedFile()).name).toBe(expected);
  });

  test('an attachment opens in a viewer on Android and in the share sheet on iOS', async () => {
    await openFile('Homework.pdf', 'text');

    expect(startActivityAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
    expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  test('an attachment that no app can open is shared', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    await openFile('Homework.odt', 'text');

    expect(await waitForSharedFile()).toEqual({ name: 'Homework.odt', content: 'text' });
  });
});

describe('attaching', () => {
  test.each([
    ['IMG_1.HEIC', 3024, 4032, [[{ height: 2000 }]], 'IMG_1.jpg', 'jpeg'],
    ['Board.jpeg', 4000, 3000, [[{ width: 2000 }]], 'Board.jpg', 'jpeg'],
    ['Logo.png', 300, 200, [], 'Logo.png', 'png'],
  ])('the photo %s, %i × %i, is compressed', async (fileName, width, height, resizeCalls, name, format) => {
    const saveAsync = async (options) => createCachedFile('compressed', options.format);
    const image = { width, height, saveAsync, release: jest.fn() };
    const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
    jest.mocked(ImageManipulator.manipulate).mockReturnValueOnce(context);
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ assets: [{ uri: 'file:///a', fileName }] });

    const photo = await pickPhoto();

    expect(context.resize.mock.calls).toEqual(resizeCalls);
    expect([photo.name, await new File(photo.uri).text()]).toEqual([name, format]);
  });

  test('with the camera denied, taking a photo offers the other ways', async () => {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false });

    await expect(takePhoto()).rejects.toThrow('Choose a photo or a file instead');
  });

  test('a queued attachment is sent after a cold start, though the cache was emptied', async () => {
    const title = `Attached on ${Platform.OS}`;
    const sectionId = (await callEndpointAs('teacher', listSections, {})).items[0].id;
    const pickedFile = createCachedFile('picked', 'Read chapter 4');
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValueOnce({ assets: [{ uri: pickedFile.uri, name: 'गृहपाठ 4.txt' }] });
    await launchAndSignIn('teacher', 'NewDiaryEntry', { sectionId });
    setNetworkConnected(false);
    await fillField('Title', title);
    await pressButton('Attach a file');
    await screen.findByText('गृहपाठ 4.txt');
    await pressButton('Post');
    await screen.findByText(/will be sent when you are back online/);

    pickedFile.delete();
    relaunchApp();
    setNetworkConnected(true);

    await waitFor(() => expect(Paths.document.list()).toHaveLength(0));
    const { attachmentUrl } = (await request(listDiary, { sectionId })).items.find(
      (entry) => entry.title === title,
    );
    expect(fileNameOf(attachmentUrl)).toBe('गृहपाठ 4.txt');
    expect(Buffer.from(await download(attachmentUrl)).toString()).toBe('Read chapter 4');
  });
});
