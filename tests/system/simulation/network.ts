const failure = () => new TypeError('Network request failed');

/** Holds every request and reply until the simulation decides its fate. `onArrival` sees each that the server answers. */
export function createNetwork({ onArrival, count }) {
  const inFlight = [];

  async function carry(message) {
    if (message.reply) return message.phone?.resolve(message.reply);
    const reply = await message.send();
    await onArrival(message.request, reply.clone());
    inFlight.push({ ...message, reply });
  }

  const fates = {
    deliver: carry,
    lose(message) {
      count(message.reply ? 'lost replies' : 'dropped requests');
      message.phone?.reject(failure());
    },
    // The phone gives up, and the request still arrives: perhaps after its own retry.
    delay(message) {
      if (message.reply) return fates.lose(message);
      count('late requests');
      message.phone?.reject(failure());
      inFlight.push({ ...message, phone: null });
    },
  };

  return {
    inFlight,
    link(send, request) {
      const phone = Promise.withResolvers();
      inFlight.push({ send, request, phone });
      return phone.promise;
    },
    decide: (index, fate) => fates[fate](inFlight.splice(index, 1)[0]),
  };
}
