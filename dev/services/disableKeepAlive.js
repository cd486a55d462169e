// Preloaded into the Firebase CLI. The CLI sends a function's name to its single worker over IPC, and then
// the request over HTTP. On a reused connection the request can overtake the name and reach the previous
// function. A new connection takes one more turn of the worker's event loop, so the name arrives first.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });
