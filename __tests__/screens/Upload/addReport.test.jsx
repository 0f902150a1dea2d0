import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { FlatList } from 'react-native';
import { sessionRejected } from '../../../src/api/baseApi';
import { selectIsSignedIn } from '../../../src/store/session/slice';
import { startSession } from '../../../src/store/session/thunks';
import { selectUploads } from '../../../src/store/uploads/selectors';
import { apiError } from '../../support/createTestServer';
import { createTestServices } from '../../support/createTestServices';
import { buildValue } from '../../support/fixtures';
import { putNote, serveNotes } from '../../support/notes';
import { renderApp, settleApp } from '../../support/renderApp';
import { buildPdf, buildPhoto, serveUploads } from '../../support/uploads';

const PICKER_OPEN_MS = 5000;

const capturePhoto = jest.fn();

function CameraView({ ref }) {
  useImperativeHandle(ref, () => ({ capture: capturePhoto }));
  return null;
}

let app;
let uploads;

async function openAddReport(reportFields) {
  app = await renderApp({
    route: 'AddReport',
    services: createTestServices({ CameraView }),
  });
  uploads = serveUploads(app.server, reportFields);
}

async function press(name, role = 'button') {
  await app.user.press(screen.getAllByRole(role, { name }).at(-1));
  await settleApp();
}

function pickPdfs(...names) {
  app.services.pickers.pickPdfs.mockResolvedValue({
    status: 'picked',
    files: names.map(buildPdf),
  });
  return press(/PDF files/);
}

function pickPhotos(...names) {
  app.services.pickers.pickPhotos.mockResolvedValue({
    status: 'picked',
    files: names.map(buildPhoto),
  });
  return press(/Photo library/);
}

const getSentPages = () =>
  uploads.handler.mock.calls.map(([{ body }]) => body.getAll('files'));

describe('status', () => {
  it.each([
    [{ status: 'queued' }, 'Waiting its turn'],
    [
      { status: 'analysing', pageCount: 3, readPageCount: 1 },
      'Reading page 2 of 3',
    ],
    [
      {
        status: 'needs_review',
        values: [buildValue({ reviewReason: 'unit' }), buildValue()],
      },
      '1 value needs a quick check',
    ],
    [{ status: 'ready' }, 'Ready · 1 value'],
    [
      {
        status: 'failed',
        errorCode: 'unreadable',
        errorDetail: 'corrupt_file',
      },
      'The file is damaged',
    ],
  ])('shows %j as "%s"', async (reportFields, text) => {
    await openAddReport(reportFields);
    await pickPdfs('a.pdf');
    expect(screen.getAllByText(text).at(-1)).toBeOnTheScreen();
  });

  it('cancels an upload that waits for a connection', async () => {
    await openAddReport();
    act(() => app.services.network.setOnline(false));
    await pickPdfs('a.pdf');
    await press('Cancel: a.pdf');
    expect(screen.queryByText('a.pdf')).toBeNull();
  });

  it('retries a report that timed out', async () => {
    await openAddReport({ status: 'failed', errorCode: 'timeout' });
    const retry = app.server.on(
      'POST /reports/:id/retry',
      () => uploads.reports[0],
    );
    await pickPdfs('a.pdf');
    await press('Retry: a.pdf');
    expect(retry).toHaveBeenCalledTimes(1);
  });

  it('sends a retake with the id of the report that it replaces', async () => {
    await openAddReport({
      status: 'failed',
      errorCode: 'unreadable',
      errorDetail: 'low_sharpness',
    });
    await pickPhotos('blurred');
    app.services.scanner.scanPages.mockResolvedValue({
      status: 'picked',
      files: [buildPhoto('sharp')],
    });
    await press('Retake: Photo');
    expect(uploads.handler.mock.lastCall[0].body.get('replacedReportId')).toBe(
      uploads.reports[0].id,
    );
  });
});

describe('problems', () => {
  beforeEach(() => openAddReport());

  it.each(['denied', 'blocked'])(
    'links to the settings when the camera is %s',
    async permission => {
      app.services.permissions.requestCamera.mockResolvedValue(permission);
      await press(/Scan with camera/);
      await press('Open Settings');
      expect(app.services.permissions.openSettings).toHaveBeenCalled();
    },
  );

  it('explains a denied photo library', async () => {
    app.services.pickers.pickPhotos.mockResolvedValue({
      status: 'denied',
      files: [],
    });
    await press(/Photo library/);
    expect(screen.getByText(/can’t open your photos/)).toBeOnTheScreen();
  });

  it('explains a picker that fails', async () => {
    app.services.pickers.pickPdfs.mockRejectedValue(new Error('No space'));
    await press(/PDF files/);
    expect(screen.getByText(/The files couldn’t be opened/)).toBeOnTheScreen();
  });

  it('refuses a batch over the limit and names the limit', async () => {
    await pickPdfs(
      ...Array.from({ length: 101 }, (_, index) => `${index}.pdf`),
    );
    expect(screen.getByText(/up to 100 files at a time/)).toBeOnTheScreen();
    expect(uploads.handler).not.toHaveBeenCalled();
  });
});

describe('grouping', () => {
  beforeEach(async () => {
    await openAddReport();
    await pickPhotos('a', 'b', 'c');
  });

  it('sends joined photos as one report', async () => {
    await press('Join with previous: Report 2, Page 1 of 1');
    await press('Add 2 reports');
    expect(getSentPages()).toEqual([['file:///a', 'file:///b'], ['file:///c']]);
  });

  it('joins all photos with one tap', async () => {
    await press('All one report', 'radio');
    await press('Add 1 report');
    expect(getSentPages()).toEqual([['file:///a', 'file:///b', 'file:///c']]);
  });

  it('discards a removed photo and no other', async () => {
    await press('Remove: Report 3, Page 1 of 1');
    await press('Add 2 reports');
    expect(app.services.files.discard.mock.calls).toEqual([['file:///c']]);
  });
});

describe('without a document scanner', () => {
  async function takePhoto(name) {
    capturePhoto.mockResolvedValue(buildPhoto(name));
    await press('Take photo');
  }

  beforeEach(async () => {
    await openAddReport();
    app.services.scanner.scanPages.mockResolvedValue({
      status: 'unavailable',
      files: [],
    });
    await press(/Scan with camera/);
    await takePhoto('first');
    await takePhoto('second');
  });

  it('sends the photographed pages as one report', async () => {
    await press('Done');
    expect(getSentPages()).toEqual([['file:///first', 'file:///second']]);
  });

  it('replaces a retaken page in its position', async () => {
    await press('Retake page 1');
    await takePhoto('retaken');
    await press('Done');
    expect(getSentPages()).toEqual([['file:///retaken', 'file:///second']]);
  });

  it('scrolls the pages to the end only when they grow by a page', () => {
    const scrollToEnd = jest.spyOn(FlatList.prototype, 'scrollToEnd');
    const pageStrip = screen.getAllByTestId('list').at(-1);

    for (const width of [136, 135.5, 136.5, 192]) {
      fireEvent(pageStrip, 'contentSizeChange', width, 76);
    }

    expect(scrollToEnd).toHaveBeenCalledTimes(2);
  });

  it('ends an expired session once the camera is left', async () => {
    act(() => app.store.dispatch(sessionRejected('session_expired')));

    await press('Close');
    await press('Discard');

    expect(selectIsSignedIn(app.store.getState())).toBe(false);
  });

  it('asks before discarding the pages', async () => {
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('unsent data', () => {
  beforeEach(async () => {
    app = await renderApp({ route: 'MoreTab' });
  });

  it('is pointed out before sign-out', async () => {
    act(() => {
      app.services.network.setOnline(false);
      app.store.dispatch(putNote('a', 'unsent'));
    });
    await press(/Sign out/);
    expect(
      screen.getByText(/1 report or entry hasn’t been sent/),
    ).toBeOnTheScreen();
  });

  it('shows why an edit was rejected', async () => {
    serveNotes(app.server).put.mockRejectedValue(
      apiError(422, 'invalid_request'),
    );
    act(() => app.store.dispatch(putNote('a', 'invalid')));
    await settleApp();
    await press('See why');
    expect(
      screen.getByText(/Some of the details weren’t accepted/),
    ).toBeOnTheScreen();
  });

  it('renders only the first of many rejected edits', async () => {
    const editCount = 30;
    serveNotes(app.server).put.mockRejectedValue(
      apiError(422, 'invalid_request'),
    );
    act(() => {
      for (let index = 0; index < editCount; index += 1) {
        app.store.dispatch(putNote(`note-${index}`, 'invalid'));
      }
    });
    await settleApp();
    await press('See why');
    expect(
      screen.getByRole('heading', { name: /^30 changes/ }),
    ).toBeOnTheScreen();
    expect(screen.getAllByText(/weren’t accepted/).length).toBeLessThan(
      editCount,
    );
  });
});

describe('when the session expires while the picker is open', () => {
  const isSignedIn = () => selectIsSignedIn(app.store.getState());

  async function pickPhotosDuringExpiry(...names) {
    app.services.pickers.pickPhotos.mockImplementation(async () => {
      await new Promise(resolve => setTimeout(resolve, PICKER_OPEN_MS));
      return { status: 'picked', files: names.map(buildPhoto) };
    });
    await press(/Photo library/);
    uploads.handler.mockRejectedValue(apiError(401, 'session_expired'));
    act(() => app.store.dispatch(sessionRejected('session_expired')));
    await settleApp(PICKER_OPEN_MS);
  }

  async function signInAgain() {
    uploads.handler.mockClear().mockImplementation(uploads.accept);
    await act(() =>
      app.store.dispatch(
        startSession({ token: 'new-token', account: app.server.account }),
      ),
    );
    await settleApp();
  }

  beforeEach(() => openAddReport());

  it('sends the photo after the next sign-in', async () => {
    await pickPhotosDuringExpiry('a');
    expect(isSignedIn()).toBe(false);
    await signInAgain();
    expect(getSentPages()).toEqual([['file:///a']]);
  });

  it('lets the user group several photos first', async () => {
    await pickPhotosDuringExpiry('a', 'b');
    await press('All one report', 'radio');
    await press('Add 1 report');
    expect(isSignedIn()).toBe(false);
    await signInAgain();
    expect(getSentPages()).toEqual([['file:///a', 'file:///b']]);
  });
});

it('discards a photo that is picked after the account was deleted', async () => {
  await openAddReport();
  app.services.pickers.pickPhotos.mockImplementation(async () => {
    await new Promise(resolve => setTimeout(resolve, PICKER_OPEN_MS));
    return { status: 'picked', files: [buildPhoto('a')] };
  });
  await press(/Photo library/);

  act(() => app.store.dispatch(sessionRejected('account_deleted')));
  await settleApp(PICKER_OPEN_MS);

  expect(selectUploads(app.store.getState())).toEqual([]);
  expect(app.services.files.discard).toHaveBeenCalledWith('file:///a');
});
