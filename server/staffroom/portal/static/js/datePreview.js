for (const select of document.querySelectorAll('[data-set-all]')) {
  select.addEventListener('change', () => {
    for (const radio of select.closest('section').querySelectorAll('[type="radio"]')) {
      radio.checked = radio.value === select.value;
    }
  });
}
