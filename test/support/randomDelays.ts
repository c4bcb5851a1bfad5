/** Runs in the page. Delays each reply and, by a quarter as much, each deferred render, which exposes races. */
export function addRandomDelays(maxDelayMs: number): void {
  const sendRequest = window.fetch;
  window.fetch = async (...args) => {
    const response = await sendRequest(...args);
    await new Promise((resolve) => setTimeout(resolve, Math.random() * maxDelayMs));
    return response;
  };

  // React's scheduler posts a message to itself for each task.
  const { postMessage } = MessagePort.prototype;
  MessagePort.prototype.postMessage = function (...args) {
    setTimeout(() => postMessage.apply(this, args), (Math.random() * maxDelayMs) / 4);
  };
}
