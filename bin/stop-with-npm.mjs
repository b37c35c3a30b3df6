// npm passes a signal only to its shell, which dies without passing it on and would leave the server running.
const shell = process.ppid;
setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 500).unref();
