import { parentPort } from 'node:worker_threads';
import { indexBuilder } from './indexBuilder.js';

const builder = indexBuilder();

// Each message is a page of places, and null asks for the index.
parentPort.on('message', places => {
  if (places) {
    // Answered first, so that the next page is read while this one is added.
    parentPort.postMessage(null);
    builder.add(places);
  } else {
    const index = builder.finish();
    parentPort.postMessage(
      index,
      Object.values(index).map(array => array.buffer),
    );
  }
});
