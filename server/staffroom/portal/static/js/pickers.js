const CLEAR_BUTTON = '<button type="button" class="clear-button" aria-label="Clear">×</button>';

const { TomSelect } = window;
const { userSearchUrl } = document.querySelector('main').dataset;

async function fetchUsers(query) {
  const response = await fetch(`${userSearchUrl}?${new URLSearchParams({ query })}`);
  return response.json();
}

function createPicker(select, settings) {
  // Tom Select moves the label to its own control, so a screen reader must skip the original.
  select.hidden = true;
  // A throttled refresh would reopen the list after a quick selection, over the submit button.
  return new TomSelect(select, { refreshThrottle: 0, ...settings });
}

function createUserPicker(select) {
  let emptyMessage = '';
  const picker = createPicker(select, {
    placeholder: 'Search people',
    hidePlaceholder: !select.multiple,
    plugins: select.multiple ? ['remove_button'] : { clear_button: { html: () => CLEAR_BUTTON } },
    searchField: ['text', 'email'],
    preload: 'focus',
    loadThrottle: 150,
    closeAfterSelect: true,
    onItemAdd: () => picker.setTextboxValue(''),
    load: async (query, addOptions) => {
      try {
        emptyMessage = 'Nobody matches.';
        const users = await fetchUsers(query);
        // A response that arrives after the choice would open the list again.
        const hasSelection = !picker.isOpen && picker.items.length > 0 && !picker.inputValue();
        addOptions(users);
        if (hasSelection) picker.close();
      } catch {
        emptyMessage = 'Couldn’t search. Reload the page and try again.';
        addOptions([]);
      }
    },
    render: {
      option: ({ text, email = '' }, escape) =>
        `<div class="text-stack"><span>${escape(text)}</span><small>${escape(email)}</small></div>`,
      no_results: () => `<div class="no-results">${emptyMessage}</div>`,
    },
  });
}

document.querySelectorAll('[data-user-picker]').forEach(createUserPicker);
document
  .querySelectorAll('[data-searchable]')
  .forEach((select) => createPicker(select, { maxOptions: null }));
