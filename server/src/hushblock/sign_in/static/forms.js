function connectCodeCells(control) {
  const input = control.querySelector('input');
  const cells = control.querySelectorAll('.code-cell');

  function renderCells() {
    // maxlength would cut a pasted "123 456" before its space is removed.
    const digits = input.value.replace(/\D/g, '').slice(0, cells.length);
    if (input.value !== digits) {
      input.value = digits;
    }
    const firstIndex = Math.min(input.selectionStart, cells.length - 1);
    const lastIndex = Math.max(firstIndex, input.selectionEnd - 1);
    cells.forEach((cell, index) => {
      cell.textContent = digits.charAt(index);
      cell.classList.toggle('is-active', index >= firstIndex && index <= lastIndex);
    });
  }

  input.addEventListener('input', renderCells);
  document.addEventListener('selectionchange', renderCells);
  renderCells();
}

function connectPasswordToggle(control) {
  const input = control.querySelector('input');
  const toggle = control.querySelector('button');
  toggle.addEventListener('click', () => {
    const shouldShow = input.type === 'password';
    input.type = shouldShow ? 'text' : 'password';
    toggle.setAttribute('aria-pressed', String(shouldShow));
  });
}

// A code works once, so a second submission would replace a success with an error.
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

document.querySelectorAll('.code-control').forEach(connectCodeCells);
document.querySelectorAll('.password-control').forEach(connectPasswordToggle);
document.querySelectorAll('form').forEach(preventRepeatedSubmission);
