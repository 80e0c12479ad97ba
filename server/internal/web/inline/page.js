const LOCATION_TIMEOUT_MS = 10000;
const POLL_INTERVAL_MS = 4000;

const getElement = (id) => document.getElementById(id);

/** Puts the event id in the URL, so that a restored tab is not a new scan. */
function addEventIdToUrl(eventId) {
  const url = new URL(location.href);
  url.searchParams.set('e', eventId);
  history.replaceState(null, '', url);
}

function setUpLocationButton(button) {
  const status = getElement('status');
  const showStatus = (state, className) => {
    status.textContent = button.dataset[state];
    status.className = `note ${className}`;
    getElement('type-location').hidden = state !== 'failed';
  };
  const showFailure = () => showStatus('failed', 'warning');

  button.onclick = () => {
    showStatus('waiting', '');
    // The Geolocation API's own timeout does not run while the permission prompt is unanswered.
    const timeoutId = setTimeout(showFailure, LOCATION_TIMEOUT_MS);
    const sendPosition = ({ coords }) => {
      const body = new URLSearchParams({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
      });
      fetch(button.dataset.url, { method: 'POST', body })
        .then(
          (response) => (response.ok ? showStatus('shared', 'success') : showFailure()),
          showFailure,
        )
        .finally(() => clearTimeout(timeoutId));
    };
    navigator.geolocation.getCurrentPosition(sendPosition, showFailure, {
      enableHighAccuracy: true,
    });
  };
}

function pollConversation(container) {
  let previousHtml = '';
  const refreshConversation = async () => {
    const response = await fetch(container.dataset.url);
    const html = await response.text();
    if (response.status === 200 && html !== previousHtml) {
      container.innerHTML = previousHtml = html;
    }
  };
  setInterval(() => {
    // A poll that fails without signal is repeated at the next interval.
    if (!document.hidden) refreshConversation().catch(() => {});
  }, POLL_INTERVAL_MS);
}

function setUpCopyButton(button) {
  button.onclick = async () => {
    await navigator.clipboard.writeText(button.dataset.number);
    button.textContent = button.dataset.copied;
  };
}

if (getElement('share')?.dataset.eventId) {
  addEventIdToUrl(getElement('share').dataset.eventId);
}
if (getElement('conversation')) {
  setUpLocationButton(getElement('share'));
  pollConversation(getElement('conversation'));
}
if (getElement('copy')) {
  setUpCopyButton(getElement('copy'));
}
onhashchange = () => document.querySelector(':target textarea')?.focus();
