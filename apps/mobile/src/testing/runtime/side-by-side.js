/** Runs each file on both platforms at once. Two workers on one platform would both compile the same libraries. */
module.exports = class SideBySide {
  sort(tests) {
    return tests.toSorted((a, b) => b.path.localeCompare(a.path));
  }

  cacheResults() {}
};
