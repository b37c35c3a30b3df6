// Loaded before every test and every server that tests start: a connection to another host throws.
import { Socket } from 'node:net';

const LOOPBACK = /^(localhost|127\.\d+\.\d+\.\d+|\[?::1\]?)$/;
const connect = Socket.prototype.connect;

Socket.prototype.connect = function (...args) {
  const [first, second] = Array.isArray(args[0]) ? args[0] : args;
  const host = typeof first === 'object' ? first.host : second;
  if (typeof host === 'string' && !LOOPBACK.test(host)) {
    process.exitCode = 1;
    const error = new Error(`A test tried to reach ${host}, which is not loopback`);
    // Thrown outside the caller too, so that code which retries failures cannot swallow it.
    queueMicrotask(() => {
      throw error;
    });
    throw error;
  }
  return connect.apply(this, args);
};
