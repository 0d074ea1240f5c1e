import { isGroupUrl, parseAadeLink } from '../../../src/domain/links/aadeLinks';
import { findLinks } from '../../../src/domain/links/findLinks';
import { findProviderName } from '../../../src/domain/links/providers';

const NOTE_URL = 'https://mydatapi.aade.gr/myDATA/TimologioQR/QRInfo?q=';

// The length limit of parseScannedCode would hide a quadratic step, so its steps run here on far
// longer input. Linear code takes well under a second, and quadratic code takes minutes.
describe.each(['https://', 'https://epsilondigital', NOTE_URL])('after %s', prefix => {
  test.each(['a', '.', '/', '?', '%', '%41', '&amp;', '&q=', 'https://'])(
    'a run of 500,000 "%s" is classified in linear time',
    fragment => {
      const startTime = Date.now();
      for (const link of findLinks(`${prefix}${fragment.repeat(500_000)}@x`)) {
        parseAadeLink(link);
        isGroupUrl(link);
        findProviderName(link);
      }
      expect(Date.now() - startTime).toBeLessThan(15_000);
    },
  );
});
