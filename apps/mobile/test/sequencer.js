const { default: DefaultSequencer } = require('@jest/test-sequencer');

/** Starts one worker on each platform's whole app, so that the two do not transform the same files at once. */
module.exports = class PlatformSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstPath = sortedTests.find(test => test.path.includes('acceptance'))?.path;
    return [...new Set([...sortedTests.filter(test => test.path === firstPath), ...sortedTests])];
  }
};
