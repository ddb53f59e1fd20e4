// The library's mock has a default export but does not mark itself as an ES module.
module.exports = { __esModule: true, ...require('@gorhom/bottom-sheet/mock') };
