@import './base.css';
@import '../live/live-slides.css';
@import './chrome.css';
@import './slides.css';
@import './layout.css';
