const fs = require('node:fs');
const path = require('node:path');

// Each file there stands in for one native module.
const fakes = path.join(__dirname, 'fakes');
for (const file of fs.readdirSync(fakes)) require(path.join(fakes, file));
