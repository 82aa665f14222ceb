import { useState } from 'react';
import { createRoot } from 'react-dom/client';

/** Each `output` shows React's state, which a plain assignment to `value` does not change. */
function ControlledInput() {
  const [code, setCode] = useState('');
  return (
    <>
      <input
        aria-label="Verification code"
        value={code}
        onChange={(event) => setCode(event.target.value)}
      />
      <output>{code}</output>
    </>
  );
}

function DigitBoxes() {
  const [digits, setDigits] = useState(Array(6).fill(''));

  function handleChange(index, input) {
    setDigits(digits.with(index, input.value.slice(-1)));
    input.nextElementSibling.focus();
  }

  return (
    <>
      {digits.map((digit, index) => (
        <input
          key={index}
          maxLength={1}
          value={digit}
          onChange={(event) => handleChange(index, event.target)}
        />
      ))}
      <output>{digits.join('')}</output>
    </>
  );
}

createRoot(document.querySelector('form')).render(
  window.location.pathname === '/boxes' ? <DigitBoxes /> : <ControlledInput />,
);
