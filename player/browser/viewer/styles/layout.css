/* A phone in portrait. */
body {
  --stage-padding: 12px;
  display: grid;
  grid-template:
    'banner' auto
    'header' auto
    'items' max-content
    'stage' minmax(200px, 1fr)
    'thumbnails' max-content
    'controls' auto
    'reply' auto
    'disclosure' auto / minmax(0, 1fr);
  height: 100dvh;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom)
    env(safe-area-inset-left);
}

footer {
  display: contents;
}

#banner {
  grid-area: banner;
}

header {
  grid-area: header;
}

#items {
  grid-area: items;
}

main {
  grid-area: stage;
}

#thumbnails {
  grid-area: thumbnails;
}

#controls {
  grid-area: controls;
}

#reply {
  grid-area: reply;
}

#disclosure {
  grid-area: disclosure;
}

/* The narrowest phones have room for one row of controls only without Zoom. A pinch still zooms. */
@media (max-width: 359px) {
  #toggle-zoom {
    display: none;
  }
}

/* A tablet or a desktop. */
@media (min-width: 900px) and (min-height: 501px) {
  body {
    --stage-padding: 24px;
    grid-template:
      'banner banner banner banner' auto
      'header header header reply' auto
      'items items items items' max-content
      'thumbnails stage stage stage' minmax(0, 1fr)
      'thumbnails disclosure controls .' auto / auto minmax(0, 1fr) auto minmax(0, 1fr);
  }

  header {
    padding: 16px;
  }

  main {
    margin: 0 16px;
    border-radius: 24px;
  }

  #reply {
    place-self: center end;
    max-width: calc(100% - 32px);
    min-height: 44px;
  }

  #controls {
    padding: 12px 0;
  }

  #disclosure {
    place-self: center start;
    padding-left: 24px;
  }

  #thumbnails {
    flex-direction: column;
    gap: 14px;
    width: 212px;
    padding: 6px 6px 16px 16px;
    scrollbar-width: thin;
  }

  #thumbnails button,
  #thumbnails .placeholder {
    flex-direction: row-reverse;
    align-items: start;
    justify-content: start;
  }

  #thumbnails .page {
    width: min(160px, 226px * var(--aspect-ratio));
  }

  #thumbnails small {
    flex: none;
    width: 1.8em;
    text-align: left;
  }
}

/* A phone in landscape: the slide takes the whole height, beside a panel. */
@media (max-height: 500px) and (orientation: landscape) {
  body {
    --stage-padding: 8px;
    grid-template:
      'banner banner' auto
      'stage header' auto
      'stage items' minmax(0, 1fr)
      'stage controls' auto
      'stage reply' auto
      'stage disclosure' auto / minmax(0, 1fr) 208px;
  }

  .avatar,
  #items small,
  #reply .icon,
  #disclosure .icon {
    display: none;
  }

  header,
  #items,
  #disclosure {
    padding: 8px 12px;
  }

  h1 {
    font-size: 1rem;
  }

  header p,
  #reply {
    font-size: 0.8125rem;
  }

  #items {
    flex-direction: column;
    gap: 4px;
    padding-block: 0;
  }

  #controls {
    gap: 6px;
    padding: 6px 12px;
  }

  .control-group {
    flex: 100%;
  }

  #reply {
    min-height: 44px;
    margin: 0 12px;
  }

  #disclosure {
    text-align: center;
  }

  #thumbnails {
    z-index: 1;
    grid-area: stage;
    align-self: end;
    margin: 8px;
    padding: 12px 12px 6px;
    border-radius: 16px;
    background: var(--elevated);
    box-shadow: var(--shadow);
  }
}

/* Full screen: the slide on black, above the controls. */
:fullscreen body {
  --stage-padding: 0px;
  grid-template:
    'stage' minmax(0, 1fr)
    'controls' auto / minmax(0, 1fr);
  background: #000000;
}

:fullscreen :is(#banner, header, #items, footer) {
  display: none;
}

:fullscreen main {
  margin: 0;
  border-radius: 0;
  background: none;
}

:fullscreen .cell .page {
  border-radius: 0;
  box-shadow: none;
}

:fullscreen #controls {
  justify-content: center;
  padding: 6px;
}

:fullscreen .control-group {
  flex: none;
}

:fullscreen #thumbnails {
  z-index: 1;
  grid-area: stage;
  flex-direction: row;
  align-self: end;
  width: auto;
  margin: 8px;
  padding: 12px;
  border-radius: 16px;
  background: var(--elevated);
}
