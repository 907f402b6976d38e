test("a browser's photo worker that could not be fetched is started again for the next photo", async () => {
  const started: FakeWorker[] = [];
  class FakeWorker {
    onerror: () => void;
    constructor() {
      started.push(this);
    }
    postMessage(_job: object, [reply]: MessagePort[]) {
      if (this !== started[0]) reply.postMessage('jpeg');
    }
  }
  Object.assign(globalThis, { Worker: FakeWorker, location: { href: 'http://localhost/' } });
  jest.spyOn(URL, 'createObjectURL').mockImplementation((photo) => `blob:${photo}`);
  const { toJpeg } = require('@/lib/photos/to-jpeg.web');

  started[0].onerror();
  await expect(toJpeg({ file: 'photo' }, { size: 100, quality: 1 })).resolves.toBe('blob:jpeg');
});
