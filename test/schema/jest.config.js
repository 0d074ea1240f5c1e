const { existsSync } = require('node:fs');

// AADE's XSDs are not part of this repository, so the suite runs only where they are provided.
const hasSchemas = existsSync(process.env.MYDATA_XSD_DIR ?? '');
if (!hasSchemas) {
  console.log(
    "Skipping the schema tests: set MYDATA_XSD_DIR to a directory of AADE's v2.0.2 XSDs.",
  );
}

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/schema'],
  testPathIgnorePatterns: hasSchemas ? [] : ['.'],
  passWithNoTests: !hasSchemas,
  testTimeout: 60000,
};
