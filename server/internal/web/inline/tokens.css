:root {
  color-scheme: light dark;
  --background: #f5f9f9;
  --surface: #fff;
  --primary: #0b5a6b;
  --primary-container: #e6f0f2;
  --on-primary: #fff;
  --text: #102a33;
  --text-secondary: #516873;
  --border: #dce6e9;
  --input-border: #7a909a;
  --success: #00704f;
  --success-container: #ddf5e8;
  --warning: #8a5200;
  --warning-container: #fff1d6;
  --danger: #c22a2a;
  --lost: #c22a2a;
  --on-lost: #fff;
  --scrim: #0008;
  --shadow: #00000014;
  --ring: #ffffff4d;
  --dog: #ffe9b8;
  --cat: #e2deff;
  --bird: #d9f5e7;
  --rabbit: #ffdcec;
  --other: #dbeafe;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b171b;
    --surface: #14262c;
    --primary: #6ccbda;
    --primary-container: #1a3941;
    --on-primary: #06252c;
    --text: #e9f3f5;
    --text-secondary: #a2b7be;
    --border: #263d45;
    --input-border: #66808a;
    --success: #62d6a8;
    --success-container: #123a2d;
    --warning: #f3bf63;
    --warning-container: #3b2d12;
    --danger: #ff9189;
  }
}
