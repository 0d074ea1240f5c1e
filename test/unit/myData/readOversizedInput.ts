/** Run as a child process by limits.test.ts. Prints the result of reading one generated input. */
import { parseScannedCode } from '../../../src/domain/links/parseScannedCode';
import { MyDataClient } from '../../../src/services/platform/myData/MyDataClient';
import { catchFailure, createResponse } from './stubFetch';
import { CREDENTIALS, NOTE } from './testClient';

const MEGABYTE = 2 ** 20;

function readBody(body) {
  const fetch = async url => createResponse(url, { body });
  const client = new MyDataClient({ environment: 'production', fetch });
  return catchFailure(client.getNote(CREDENTIALS, NOTE));
}

const READERS = {
  longText: async () => parseScannedCode('https://'.repeat(2 * MEGABYTE), 'production'),
  largeBody: () => readBody(`<a>${'x'.repeat(21 * MEGABYTE)}</a>`),
  deepNesting: () => readBody('<a>'.repeat(6 * MEGABYTE)),
  manyElements: () => readBody(`<a>${'<b/>'.repeat(4 * MEGABYTE)}</a>`),
  manyEntities: () => readBody(`<a>${'&lt;'.repeat(4 * MEGABYTE)}</a>`),
  entityExpansion: () => readBody('<!DOCTYPE a [<!ENTITY b "&b;&b;">]><a>&b;</a>'),
};

READERS[process.argv[2]]().then(result => console.log(JSON.stringify(result)));
