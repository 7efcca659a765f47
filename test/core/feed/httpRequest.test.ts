import { setImmediate } from 'node:timers/promises';

import { sendGetRequest } from '../../../src/core/feed/httpRequest';
import { createFakeClock } from '../../fakes/FakeClock';

/** Reports a chunked reply as React Native does on Android: the text grows, the counts do not. */
class ChunkedAndroidRequest extends EventTarget {
  responseText = '';
  open() {}
  setRequestHeader() {}
  abort() {}
  send() {
    this.responseText = ' '.repeat(5_000_001);
    this.dispatchEvent(Object.assign(new Event('progress'), { loaded: -1, total: -1 }));
  }
}

it('refuses a reply above 5 MB whose progress events hold no byte count', async () => {
  Object.assign(global, { XMLHttpRequest: ChunkedAndroidRequest });

  const { body } = sendGetRequest('http://127.0.0.1/passings', createFakeClock(0, setImmediate));

  await expect(body).rejects.toThrow('exceeds 5000000 bytes');
});
