/**
 * @param {HTMLInputElement} input
 * @param {NodeListOf<Element>} cells
 */
function connectCodeCells(input, cells) {
  function renderCells() {
    // maxlength would cut a pasted "123 456" before its space is removed.
    const digits = input.value.replace(/\D/g, '').slice(0, cells.length);
    if (input.value !== digits) input.value = digits;

    const firstIndex = Math.min(input.selectionStart ?? 0, cells.length - 1);
    const lastIndex = Math.max(firstIndex, (input.selectionEnd ?? 0) - 1);
    cells.forEach((cell, index) => {
      cell.textContent = digits.charAt(index);
      cell.classList.toggle('is-active', index >= firstIndex && index <= lastIndex);
    });
  }

  input.addEventListener('input', renderCells);
  // A pasted code replaces the digits that were typed before it.
  input.addEventListener('paste', () => input.select());
  document.addEventListener('selectionchange', renderCells);
  renderCells();
}

/**
 * @param {HTMLInputElement} input
 * @param {Element} toggle
 */
function connectPasswordToggle(input, toggle) {
  toggle.addEventListener('click', () => {
    const shouldShow = input.type === 'password';
    input.type = shouldShow ? 'text' : 'password';
    toggle.setAttribute('aria-pressed', String(shouldShow));
  });
}

/**
 * A code works once, so a second submission would replace a success with an error.
 * @param {HTMLFormElement} form
 */
function preventRepeatedSubmission(form) {
  form.addEventListener('submit', (event) => {
    if (form.querySelector('[aria-busy]')) {
      event.preventDefault();
      return;
    }
    event.submitter?.setAttribute('aria-busy', 'true');
  });
  // The back button can restore the page from memory.
  window.addEventListener('pageshow', () => {
    form.querySelector('[aria-busy]')?.removeAttribute('aria-busy');
  });
}

const codeInput = document.getElementById('code');
if (codeInput instanceof HTMLInputElement) {
  connectCodeCells(codeInput, document.querySelectorAll('.code-cell'));
}

const passwordInput = document.getElementById('password');
const passwordToggle = document.querySelector('.password-toggle');
if (passwordInput instanceof HTMLInputElement && passwordToggle) {
  connectPasswordToggle(passwordInput, passwordToggle);
}

document.querySelectorAll('form').forEach(preventRepeatedSubmission);
