// Without this script the page shows the before and after photos side by side.
const comparison = document.getElementById('comparison');
const comparisonInput = document.getElementById('comparison-input');
const printButton = document.getElementById('print');

if (comparisonInput) {
  comparison.classList.add('slider');
  comparisonInput.hidden = false;
  comparisonInput.addEventListener('input', () => {
    comparison.style.setProperty('--position', `${comparisonInput.value}%`);
  });
}

printButton.hidden = false;
printButton.addEventListener('click', () => window.print());
